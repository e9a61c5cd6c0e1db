// A mock of OpenAI's Responses API, for the real Codex. "run COMMAND" requests that command, "which
// effort" echoes the effort setting, and "exceed the limit" fails until RESETS_AT. "send a bad
// request" is rejected, "cut the stream" gets no reply, and a prompt that is a patch is applied.
import { randomUUID } from 'node:crypto'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'

/** Noon on 15 March 2099, in seconds. */
const RESETS_AT = Date.UTC(2099, 2, 15, 12) / 1000
const USAGE = { input_tokens: 64_000, output_tokens: 600, total_tokens: 64_600 }
const LIMIT_HEADERS = {
  'x-codex-primary-used-percent': 42,
  'x-codex-primary-window-minutes': 300,
  'x-codex-primary-reset-at': RESETS_AT,
}

interface ModelRequest {
  input: { role?: string; type?: string; content?: { text?: string }[] }[]
  reasoning?: { effort?: string }
  text?: { format?: unknown }
}

function chooseItem({ input, text, reasoning }: ModelRequest) {
  const last = input.at(-1)
  const prompt = last?.content?.[0]?.text ?? ''
  const say = (words: string) => ({
    type: 'message',
    role: 'assistant',
    content: [{ type: 'output_text', text: words }],
  })

  if (text?.format) return say('{"title":"Mock title"}')
  if (last?.type === 'function_call_output') return say('The command has run.')
  if (prompt === 'which effort') return say(`My effort is ${reasoning?.effort ?? 'unset'}.`)
  if (prompt.startsWith('*** Begin Patch')) {
    return { type: 'custom_tool_call', name: 'apply_patch', call_id: randomUUID(), input: prompt }
  }
  if (!prompt.startsWith('run ')) return say(`The mock model heard: ${prompt}`)

  const call = {
    cmd: prompt.slice('run '.length),
    sandbox_permissions: 'require_escalated',
    justification: 'A test',
  }
  return {
    type: 'function_call',
    name: 'exec_command',
    call_id: randomUUID(),
    arguments: JSON.stringify(call),
  }
}

function stream(request: ModelRequest, response: ServerResponse): void {
  const id = randomUUID()
  const item = { id, ...chooseItem(request) }
  const send = (type: string, data: object) =>
    response.write(`event: ${type}\ndata: ${JSON.stringify({ type, ...data })}\n\n`)

  response.writeHead(200, { 'content-type': 'text/event-stream', ...LIMIT_HEADERS })
  send('response.created', { response: { id } })
  if ('content' in item) {
    send('response.output_item.added', { item: { ...item, content: [] } })
    for (const delta of item.content[0]?.text.split(/(?<= )/) ?? []) {
      send('response.output_text.delta', { item_id: id, delta })
    }
  }
  send('response.output_item.done', { item })
  send('response.completed', { response: { id, usage: USAGE } })
  response.end()
}

function answer(request: ModelRequest, response: ServerResponse): void {
  const prompt = request.input.at(-1)?.content?.[0]?.text

  if (prompt === 'exceed the limit') {
    response.writeHead(429, { ...LIMIT_HEADERS, 'x-codex-primary-used-percent': 100 })
    response.end(JSON.stringify({ error: { type: 'usage_limit_reached', resets_at: RESETS_AT } }))
  } else if (prompt === 'send a bad request') {
    const error = { type: 'invalid_request_error', message: 'That model does not exist.' }
    response.writeHead(400).end(JSON.stringify({ error }))
  } else if (prompt === 'cut the stream') {
    response.writeHead(200, { 'content-type': 'text/event-stream' }).end()
  } else {
    stream(request, response)
  }
}

const server = createServer((request, response) => {
  json(request).then(
    (body) => answer(body as ModelRequest, response),
    () => response.writeHead(404).end(),
  )
})
server.listen(0, '127.0.0.1', () =>
  process.stdout.write(String((server.address() as AddressInfo).port)),
)

// A model for the real Codex, speaking OpenAI's Responses API. "run COMMAND" has it ask to run that.
import { randomUUID } from 'node:crypto'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'

interface ModelRequest {
  input: { role?: string; type?: string; content?: { text?: string }[] }[]
  text?: { format?: unknown }
}

function chooseItem({ input, text }: ModelRequest) {
  const last = input.at(-1)
  const prompt = last?.content?.[0]?.text ?? ''
  const say = (words: string) => ({
    type: 'message',
    role: 'assistant',
    content: [{ type: 'output_text', text: words }],
  })

  if (text?.format) return say('{"title":"Mock title"}')
  if (last?.type === 'function_call_output') return say('The command has run.')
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

  response.writeHead(200, { 'content-type': 'text/event-stream' })
  send('response.created', { response: { id } })
  if ('content' in item) {
    send('response.output_item.added', { item: { ...item, content: [] } })
    for (const delta of item.content[0]?.text.split(/(?<= )/) ?? []) {
      send('response.output_text.delta', { item_id: id, delta })
    }
  }
  send('response.output_item.done', { item })
  send('response.completed', { response: { id } })
  response.end()
}

const server = createServer((request, response) => {
  json(request).then(
    (body) => stream(body as ModelRequest, response),
    () => response.writeHead(404).end(),
  )
})
server.listen(0, '127.0.0.1', () =>
  process.stdout.write(String((server.address() as AddressInfo).port)),
)

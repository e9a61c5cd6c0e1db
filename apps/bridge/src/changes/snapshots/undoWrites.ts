import {
  chmodSync,
  mkdirSync,
  renameSync,
  rmdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs'
import { dirname, join } from 'node:path'

import { FarperchError } from '@farperch/protocol'

import { attemptWrite } from '../../storage/ownerOnly'
import { describeSystemError } from '../../system/systemError'
import { inspect, listParents } from '../workingFiles'
import { type FileCopy, findFiles, isCopy } from './fileStates'
import type { UndoStep } from './undoPlan'

/** Staged inside the project, because a rename works only within one disk. */
const STAGING_FOLDER = '.farperch-undo'

function writeCopy(path: string, { kind, permissions, bytes }: FileCopy): void {
  if (kind === 'symlink') return symlinkSync(bytes, path)

  writeFileSync(path, bytes, { mode: permissions })
  // Creating a file applies the umask.
  chmodSync(path, permissions)
}

/** As git does, this also removes the folders that it leaves empty. */
function removeFile(folder: string, name: string): void {
  rmSync(join(folder, name), { force: true })

  try {
    for (const parent of listParents(name).reverse()) rmdirSync(join(folder, parent))
  } catch {
    // The folder is not empty.
  }
}

function moveIntoPlace(stagedPath: string, folder: string, name: string): void {
  const path = join(folder, name)
  // The plan checked that such a folder holds only the files just removed.
  if (inspect(folder, name)?.isDirectory()) rmSync(path, { recursive: true })

  mkdirSync(dirname(path), { recursive: true })
  renameSync(stagedPath, path)
}

function refuseIfEditedSincePlan(folder: string, steps: UndoStep[]): void {
  const names = steps.map(({ name }) => name)
  const found = findFiles(folder, names)
  const edited = steps.find(
    ({ target, version }, index) => target && found[index]?.version !== version,
  )
  if (edited) throw new FarperchError('busy', `${edited.name} is being edited. Try again.`)
}

function changeFile(name: string, change: () => void): void {
  try {
    change()
  } catch (error) {
    throw new FarperchError(
      'unavailable',
      `The bridge can’t change ${name}: ${describeSystemError(error)}. Other files may be done already. Fix that, and try again to finish.`,
    )
  }
}

/**
 * Stages every new version first, so that a full disk changes nothing. If the bridge is killed
 * part-way, each file is intact, and repeating the call finishes the job.
 */
export function applySteps(folder: string, steps: UndoStep[]): void {
  const staging = join(folder, STAGING_FOLDER)
  const removeStaging = () => rmSync(staging, { recursive: true, force: true })
  const writes = steps.flatMap(({ name, target }, index) =>
    target && isCopy(target) ? [{ name, target, stagedPath: join(staging, String(index)) }] : [],
  )

  try {
    attemptWrite(folder, () => {
      removeStaging()
      mkdirSync(staging)
      // A killed bridge leaves the folder behind, and `git add` must not pick it up.
      writeFileSync(join(staging, '.gitignore'), '*\n')
      for (const { stagedPath, target } of writes) writeCopy(stagedPath, target)
    })
    refuseIfEditedSincePlan(folder, steps)

    for (const { name, action } of steps) {
      if (action === 'delete') changeFile(name, () => removeFile(folder, name))
    }
    for (const { name, stagedPath } of writes) {
      changeFile(name, () => moveIntoPlace(stagedPath, folder, name))
    }
  } finally {
    removeStaging()
  }
}

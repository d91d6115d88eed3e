import { inBatches } from '../batches'

const ITEMS = Array.from({ length: 20 }, (_, index) => index)

it('runs every item and ends its progress at 1', async () => {
  const done = []
  const onProgress = jest.fn()
  await inBatches(ITEMS, async (item) => done.push(item), onProgress)

  expect(done).toEqual(ITEMS)
  expect(onProgress).toHaveBeenLastCalledWith(1)
})

it('rejects only once what it started has finished, and starts no more', async () => {
  const [started, finished] = [[], []]
  const running = inBatches(ITEMS, async (item) => {
    if (item === 0) throw new Error('first')
    started.push(item)
    await new Promise((resume) => setTimeout(resume))
    finished.push(item)
  })

  await expect(running).rejects.toThrow('first')
  expect(finished).toEqual(started)
  expect(started).not.toContain(19)
})

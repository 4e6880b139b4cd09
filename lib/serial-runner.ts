type SerialRunner = <Result>(task: () => Promise<Result>) => Promise<Result>

/** Returns a function that starts each task once the previous one has settled. */
export function createSerialRunner(): SerialRunner {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = lastTask.then(task)
    lastTask = Promise.allSettled([result])
    return result
  }
}

/** Returns a function that runs `job(member)` as soon as one of `members` is free. */
export function pooled(members) {
  const free = [...members];
  const waiting = [];
  return async (job) => {
    const member = free.pop() ?? (await new Promise((resolve) => waiting.push(resolve)));
    try {
      return await job(member);
    } finally {
      if (waiting.length > 0) waiting.shift()(member);
      else free.push(member);
    }
  };
}

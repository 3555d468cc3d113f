function isSumOf(
  { plus, minus, count }: Record<'plus' | 'minus' | 'count', number>,
  amount: number,
  start: number,
) {
  const [size, net] = [Math.abs(amount), plus - minus];
  return count > 0 && [plus, minus, plus + minus, Math.abs(net), Math.abs(start + net)].includes(size);
}

/** Follows a list, to tell a row that adds up the others from one that only has such a name. */
export function runningSums() {
  const empty = () => ({ plus: 0, minus: 0, count: 0 });
  const all = empty();
  let section = empty();
  return {
    count: () => all.count,
    net: () => all.plus - all.minus,
    add(amount: number): void {
      for (const sums of [all, section]) {
        sums[amount > 0 ? 'plus' : 'minus'] += Math.abs(amount);
        sums.count++;
      }
    },
    /** Whether it is a sum of all rows so far or of those since the last total, perhaps with `start` added. */
    addsUpTo: (amount: number, start = 0): boolean =>
      isSumOf(all, amount, start) || isSumOf(section, amount, start),
    endSection: () => void (section = empty()),
  };
}

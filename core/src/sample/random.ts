export interface Random {
  /** From `min` up to, but not including, `max`. */
  drawNumber: (min: number, max: number) => number;
  drawBoolean: (probability: number) => boolean;
  /** Picks in proportion to `getWeight`, or uniformly without it. */
  pickItem: <Item>(items: readonly Item[], getWeight?: (item: Item) => number) => Item;
}

/** The Mulberry32 generator. One `seed` gives the same sequence on every JavaScript engine. */
export function createRandom(seed: number): Random {
  let state = seed;

  function drawFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return {
    drawNumber: (min, max) => min + drawFraction() * (max - min),
    drawBoolean: (probability) => drawFraction() < probability,
    pickItem(items, getWeight = () => 1) {
      let remainingWeight = drawFraction() * items.reduce((sum, item) => sum + getWeight(item), 0);
      for (const item of items) {
        remainingWeight -= getWeight(item);
        if (remainingWeight < 0) return item;
      }
      throw new RangeError('items has no element with a positive weight');
    },
  };
}

/** Picks `count` distinct items, or all of `items` when there are fewer. */
export function pickItems<Item>(
  random: Random,
  items: Item[],
  count: number,
  getWeight?: (item: Item) => number,
): Item[] {
  const pickedItems: Item[] = [];
  while (pickedItems.length < Math.min(count, items.length)) {
    pickedItems.push(
      random.pickItem(
        items.filter((item) => !pickedItems.includes(item)),
        getWeight,
      ),
    );
  }
  return pickedItems;
}

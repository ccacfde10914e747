/** A row of weights for each unit, its bias last. The number of units is a multiple of eight. */
export type Layer = number[][];

/** One hidden layer and a yes or no. The output's bias is last. */
export interface Classifier {
  hidden: Layer;
  output: number[];
}

/** Eight units' weights for one input, and the way to those for the next. */
type Column = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number> & { next?: Column };

// Eight units share each read of the input, and a field costs less than an element where there is no JIT.
// Each block is a chain that starts at the biases.
function inEights(layer: Layer): Column[] {
  return Array.from({ length: layer.length / 8 }, (_, block) => {
    const [a, b, c, d, e, f, g, h] = layer.slice(8 * block);
    const columnAt = (at: number, next?: Column) => ({
      a: a[at],
      b: b[at],
      c: c[at],
      d: d[at],
      e: e[at],
      f: f[at],
      g: g[at],
      h: h[at],
      next,
    });
    let chain: Column | undefined;
    for (let at = a.length - 2; at >= 0; at--) chain = columnAt(at, chain);
    return columnAt(a.length - 1, chain);
  });
}

const arranged = new WeakMap<Layer, Column[]>();

/** Applies a layer to every row of `input`. A layer must not change once it has been applied. */
export function applyLayer(layer: Layer, input: Float32Array): Float32Array {
  const blocks = arranged.get(layer) ?? inEights(layer);
  arranged.set(layer, blocks);
  const units = layer.length;
  const width = layer[0].length - 1;
  const output = new Float32Array((input.length / width) * units);
  for (let block = 0; block < blocks.length; block++) {
    const biases = blocks[block];
    for (let from = 0, to = 8 * block, end = input.length; from < end; to += units) {
      let { a, b, c, d, e, f, g, h } = biases;
      for (let weights = biases.next; weights; weights = weights.next) {
        const value = input[from++];
        if (!value) continue;
        a += weights.a * value;
        b += weights.b * value;
        c += weights.c * value;
        d += weights.d * value;
        e += weights.e * value;
        f += weights.f * value;
        g += weights.g * value;
        h += weights.h * value;
      }
      output[to] = a;
      output[to + 1] = b;
      output[to + 2] = c;
      output[to + 3] = d;
      output[to + 4] = e;
      output[to + 5] = f;
      output[to + 6] = g;
      output[to + 7] = h;
    }
  }
  return output;
}

/** The chance of a yes for every row of `input`. */
export function classify({ hidden, output }: Classifier, input: Float32Array) {
  const count = hidden.length;
  const units = applyLayer(hidden, input);
  const chances = new Float32Array(units.length / count);
  for (let row = 0, at = 0, rows = chances.length; row < rows; row++) {
    let sum = output[count];
    for (let unit = 0; unit < count; unit++) {
      const value = units[at++];
      if (value > 0) sum += value * output[unit];
    }
    chances[row] = 1 / (1 + Math.exp(-sum));
  }
  return { chances, units };
}

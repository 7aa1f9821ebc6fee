// Convolving is multiplying two polynomials, and that is cheap if each is given by its values at
// some points, not by its coefficients: one multiplication a point. These matrices convert to
// such values and back. The method is Toom and Cook's; in neural networks it bears Winograd's name.

type Matrix = number[][];

export interface WinogradMatrices {
  /** [points, points]: from a tile of the signal to its value at each point. */
  fromSignal: Matrix;
  /** [points, taps]: the same for the weights. */
  fromWeights: Matrix;
  /** [outputs, points]: from the products of those two to the tile's outputs. */
  toOutputs: Matrix;
}

function upTo(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** The coefficients of (x - root)(x - root)…, lowest power first. */
function polynomialWithRoots(roots: number[]): number[] {
  let coefficients = [1];
  for (const root of roots) {
    const timesX = [0, ...coefficients];
    coefficients = [...coefficients, 0].map((value, power) => timesX[power] - root * value);
  }
  return coefficients;
}

/** From coefficients to values. The last point is infinity, whose value is the top coefficient. */
function evaluation(points: number[], coefficients: number): Matrix {
  const powers = upTo(coefficients);
  const atInfinity = powers.map((power) => (power === coefficients - 1 ? 1 : 0));
  return [...points.map((point) => powers.map((power) => point ** power)), atInfinity];
}

/** For each point, the polynomial that is 1 there and 0 at all the others. */
function interpolation(points: number[]): Matrix {
  const finite = points.map((point) => {
    const others = points.filter((other) => other !== point);
    const valueAtPoint = others.reduce((product, other) => product * (point - other), 1);
    return [...polynomialWithRoots(others).map((value) => value / valueAtPoint), 0];
  });
  return [...finite, polynomialWithRoots(points)];
}

export function winogradMatrices(outputs: number, taps: number): WinogradMatrices {
  const count = outputs + taps - 1;
  // Any distinct points are right in theory. Tangents of evenly spread angles round off little.
  const points = upTo(count - 1).map((index) => Math.tan(Math.PI * ((index + 1) / count - 0.5)));
  const byPoint = evaluation(points, outputs);
  return {
    fromSignal: interpolation(points),
    fromWeights: evaluation(points, taps),
    toOutputs: upTo(outputs).map((output) => byPoint.map((row) => row[output])),
  };
}

type Vector = readonly number[];

/** A list of rows. */
export type Matrix = readonly Vector[];

function sumProducts(left: Vector, right: Vector, startIndex: number, endIndex: number): number {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index++) sum += left[index] * right[index];
  return sum;
}

export function multiplyMatrixVector(matrix: Matrix, vector: Vector): number[] {
  return matrix.map((row) => sumProducts(row, vector, 0, vector.length));
}

/** Returns a function that solves matrix · x = vector, by LU decomposition with partial pivoting. */
export function createLinearSolver(matrix: Matrix): (vector: Vector) => number[] {
  const size = matrix.length;
  const rows = matrix.map((row, sourceIndex) => ({ entries: row.slice(), sourceIndex }));
  for (let column = 0; column < size; column++) {
    for (let index = column + 1; index < size; index++) {
      if (Math.abs(rows[index].entries[column]) > Math.abs(rows[column].entries[column])) {
        [rows[column], rows[index]] = [rows[index], rows[column]];
      }
    }
    const pivotRow = rows[column].entries;
    for (let rowIndex = column + 1; rowIndex < size; rowIndex++) {
      const { entries } = rows[rowIndex];
      const factor = entries[column] / pivotRow[column];
      entries[column] = factor;
      for (let index = column + 1; index < size; index++)
        entries[index] -= factor * pivotRow[index];
    }
  }

  return (vector) => {
    const solution = rows.map(({ sourceIndex }) => vector[sourceIndex]);
    for (let rowIndex = 1; rowIndex < size; rowIndex++) {
      solution[rowIndex] -= sumProducts(rows[rowIndex].entries, solution, 0, rowIndex);
    }
    for (let rowIndex = size - 1; rowIndex >= 0; rowIndex--) {
      const { entries } = rows[rowIndex];
      solution[rowIndex] -= sumProducts(entries, solution, rowIndex + 1, size);
      solution[rowIndex] /= entries[rowIndex];
    }
    return solution;
  };
}

import type { NodePath } from '../../editor/nodes';

/** Unwinds the parser. `parseRow` catches it and returns it as a result. */
export class ParseFailure extends Error {
  readonly status: 'incomplete' | 'error';
  readonly path: NodePath;

  constructor(status: 'incomplete' | 'error', message: string, path: NodePath) {
    super(message);
    this.status = status;
    this.path = path;
  }
}

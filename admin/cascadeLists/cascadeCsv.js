import { createHash } from 'node:crypto';
import { AdminError } from '../AdminError.js';
import { readTextFile, withFileContext } from '../textFiles.js';
import { parseCsvHeader } from './csvHeader.js';
import { forEachCsvRow } from './csvRows.js';

export const MAX_NODE_COUNT = 250000;
const MAX_CELL_LENGTH = 200;
const MAX_FILE_BYTES = 100 * 1024 * 1024;

/** Depends only on the node's ancestors and label, so it survives republishing. */
function deriveNodeId(parentId, label) {
  return createHash('sha256')
    .update(JSON.stringify([parentId, label]))
    .digest('hex')
    .slice(0, 16);
}

/** Merges CSV rows, each a path from the first level down, into a tree of nodes. */
class CascadeListBuilder {
  #entriesById = new Map();

  constructor(header, headerRowNumber, hasRelativeCodes) {
    this.header = header;
    this.headerRowNumber = headerRowNumber;
    this.hasRelativeCodes = hasRelativeCodes;
    this.levels = parseCsvHeader(header);
    this.nodesByLevel = this.levels.map(() => []);
  }

  addRow(cells, rowNumber) {
    this.#validateCells(cells);
    let parentId = null;
    let blankLevel = null;
    this.levels.forEach((level, levelIndex) => {
      const label = cells[level.labelIndex] ?? '';
      const code = cells[level.codeIndex] ?? '';
      if (label === '' && code === '') {
        blankLevel ??= level;
        return;
      }
      if (blankLevel || label === '') {
        const { name } = blankLevel ?? level;
        throw new AdminError(
          `"${name}" is blank, but "${level.name}" has "${label || code}".`,
        );
      }
      const id = this.#getNodeId(level, parentId, label, code);
      this.#addNode({ id, parentId, label }, levelIndex, rowNumber);
      parentId = id;
    });
  }

  /** Nodes are ordered by level, so the first levels share the first chunk. */
  build() {
    return {
      levels: this.levels.map(level => level.name),
      nodes: this.nodesByLevel.flat(),
    };
  }

  #validateCells(cells) {
    cells.forEach((cell, index) => {
      if (cell.length > MAX_CELL_LENGTH) {
        throw new AdminError(
          `Column ${index + 1} has ${
            cell.length
          } characters; the limit is ${MAX_CELL_LENGTH}.`,
        );
      }
      if (cell !== '' && !this.header[index]) {
        throw new AdminError(
          `Column ${index + 1} has "${cell}" but no name in the header (row ${
            this.headerRowNumber
          }). ` +
            'Remove any title row above the header, and quote labels that contain the delimiter.',
        );
      }
    });
    if (this.header.every((name, index) => name === (cells[index] ?? ''))) {
      throw new AdminError('The row repeats the header. Remove it.');
    }
  }

  #getNodeId(level, parentId, label, code) {
    if (level.codeIndex === -1) {
      return deriveNodeId(parentId, label);
    }
    if (code === '') {
      throw new AdminError(`${level.name} "${label}" has no code.`);
    }
    return this.hasRelativeCodes && parentId ? `${parentId}.${code}` : code;
  }

  #addNode(node, levelIndex, rowNumber) {
    const existing = this.#entriesById.get(node.id);
    if (!existing) {
      if (this.#entriesById.size === MAX_NODE_COUNT) {
        throw new AdminError(
          `The list exceeds the limit of ${MAX_NODE_COUNT} nodes.`,
        );
      }
      this.#entriesById.set(node.id, { node, rowNumber });
      this.nodesByLevel[levelIndex].push(node);
      return;
    }
    const conflict = `The code "${node.id}" of "${node.label}" is also that of "${existing.node.label}" in row ${existing.rowNumber}`;
    if (existing.node.parentId !== node.parentId) {
      throw new AdminError(
        `${conflict}, under another parent. Use --relative-codes if codes restart under each parent.`,
      );
    }
    if (existing.node.label !== node.label) {
      throw new AdminError(`${conflict}.`);
    }
  }
}

/**
 * Parses a CSV with one column per level, each with an optional "<Level> code"
 * column, into `{ levels, nodes }`. With `hasRelativeCodes`, a node's id is its
 * parent's id, a dot and its code.
 */
export function parseCascadeCsv(text, { hasRelativeCodes = false } = {}) {
  let builder;
  forEachCsvRow(text, (cells, rowNumber) => {
    if (builder) {
      builder.addRow(cells, rowNumber);
    } else {
      builder = new CascadeListBuilder(cells, rowNumber, hasRelativeCodes);
    }
  });
  const list = builder?.build();
  if (!list?.nodes.length) {
    throw new AdminError('The file needs a header row and at least one entry.');
  }
  return list;
}

export function readCascadeListFile(path, options) {
  return withFileContext(path, async () =>
    parseCascadeCsv(await readTextFile(path, MAX_FILE_BYTES), options),
  );
}

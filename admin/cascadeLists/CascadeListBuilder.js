import { createHash } from 'node:crypto';
import { AdminError } from '../AdminError.js';
import { parseCsvHeader } from './csvHeader.js';

const MAX_NODE_COUNT = 250000;
const MAX_CELL_LENGTH = 200;
const MIN_CONSTANT_LEVEL_SIZE = 3;
const LEVELS_HINT = '--levels names the level columns, from the top down.';

/**
 * Depends only on the node's ancestors and label, so it survives republishing.
 * Labels that differ only in case, width or a final period get the same id.
 */
function deriveNodeId(parentId, label) {
  const foldedLabel = label.normalize('NFKC').toLowerCase().replace(/\.$/, '');
  return createHash('sha256')
    .update(JSON.stringify([parentId, foldedLabel]))
    .digest('hex')
    .slice(0, 16);
}

/** Merges CSV rows, each a path from the first level down, into a tree of nodes. */
export class CascadeListBuilder {
  #entriesById = new Map();

  constructor(header, headerRowNumber, { hasRelativeCodes, levelNames }) {
    this.header = header;
    this.headerRowNumber = headerRowNumber;
    this.hasRelativeCodes = hasRelativeCodes;
    this.levels = parseCsvHeader(header, levelNames);
    this.hasExplicitLevels = levelNames !== undefined;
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
      if (label === '') {
        throw new AdminError(`${level.name} code "${code}" has no label.`);
      }
      if (blankLevel) {
        throw new AdminError(
          `"${blankLevel.name}" is blank, but "${level.name}" has "${label}". ${LEVELS_HINT}`,
        );
      }
      const id = this.#getNodeId(level, parentId, label, code);
      this.#addNode({ id, parentId, label }, levelIndex, rowNumber);
      parentId = id;
    });
  }

  /** Nodes are ordered by level, so the first levels share the first chunk. */
  build() {
    if (!this.hasExplicitLevels) {
      this.#assertNoConstantLevel();
    }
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
    const { label, parentId } = existing.node;
    if (parentId === node.parentId && label === node.label) {
      return;
    }
    const earlier = `"${label}" in row ${existing.rowNumber}`;
    if (this.levels[levelIndex].codeIndex === -1) {
      throw new AdminError(
        `"${node.label}" is another spelling of ${earlier}. Use one spelling, or add a code column.`,
      );
    }
    const conflict = `The code "${node.id}" of "${node.label}" is also that of ${earlier}`;
    throw new AdminError(
      parentId === node.parentId
        ? `${conflict}.`
        : `${conflict}, under another parent. Pass --relative-codes if codes restart under each parent. ${LEVELS_HINT}`,
    );
  }

  /** A column such as "Remarks" would otherwise become a level that offers no choice. */
  #assertNoConstantLevel() {
    this.nodesByLevel.forEach((nodes, levelIndex) => {
      const labels = new Set(nodes.map(node => node.label));
      if (
        nodes.length >= MIN_CONSTANT_LEVEL_SIZE &&
        labels.size === 1 &&
        nodes[0].parentId
      ) {
        throw new AdminError(
          `Column "${this.levels[levelIndex].name}" has only the value "${nodes[0].label}", so it may not be a level. ${LEVELS_HINT}`,
        );
      }
    });
  }
}

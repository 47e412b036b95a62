import chunk from 'lodash-es/chunk.js';

const LEVELS = ['Province', 'Regency', 'District', 'Village'];
/** The node count of each level of Indonesia's list: 91,599 in all. */
const LEVEL_SIZES = [38, 514, 7285, 83762];
const NODES_PER_CHUNK = 3000;

/** Returns a list for `putCascadeList`. Node n of level l has the id `l-n`. */
export function buildNationalList(id) {
  const nodes = LEVEL_SIZES.flatMap((size, level) =>
    Array.from({ length: size }, (_, index) => ({
      id: `${level}-${index}`,
      label: `${LEVELS[level]} number ${index}`,
      ...(level > 0 && {
        parentId: `${level - 1}-${index % LEVEL_SIZES[level - 1]}`,
      }),
    })),
  );
  return {
    id,
    levels: LEVELS,
    nodes: [],
    chunks: chunk(nodes, NODES_PER_CHUNK),
  };
}

/** Returns `[path, data]` for each chunk of a cascade list, then for the list. */
export function buildListDocuments({
  id,
  workspaceId,
  version = 1,
  levels,
  nodes = [],
  chunks = [],
}) {
  const path = `cascadeLists/${id}`;
  return [
    ...chunks.map((chunkNodes, index) => [
      `${path}/chunks/${version}-${index}`,
      { workspaceId, nodes: chunkNodes },
    ]),
    [path, { workspaceId, version, levels, nodes, chunkCount: chunks.length }],
  ];
}

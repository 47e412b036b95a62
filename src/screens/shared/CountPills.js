import { PillRow } from '../../components/PillRow.js';
import { StatusPill } from '../../components/StatusPill.js';

/** Shows one pill for each response status in `counts`. */
export function CountPills({ counts }) {
  return (
    <PillRow>
      {Object.entries(counts).map(([status, count]) => (
        <StatusPill key={status} status={status} count={count} />
      ))}
    </PillRow>
  );
}

import { StatusPill } from '../../components/StatusPill.js';
import { WrappingRow } from '../../components/WrappingRow.js';

/** Shows one pill for each response status in `counts`. */
export function CountPills({ counts }) {
  return (
    <WrappingRow>
      {Object.entries(counts).map(([status, count]) => (
        <StatusPill key={status} status={status} count={count} />
      ))}
    </WrappingRow>
  );
}

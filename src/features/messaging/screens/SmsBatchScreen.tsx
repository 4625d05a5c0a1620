import type { RouteProps } from '@/navigation/types';
import { SmsBatchProgress } from '../components/SmsBatchProgress';

export function SmsBatchScreen({ route }: RouteProps<'SmsBatch'>) {
  return <SmsBatchProgress batchId={route.params.batchId} />;
}

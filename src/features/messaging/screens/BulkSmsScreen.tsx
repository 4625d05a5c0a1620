import { useState } from 'react';
import { BulkSmsForm } from '../components/BulkSmsForm';
import { SmsBatchProgress } from '../components/SmsBatchProgress';

/** The progress replaces the form, so that going back cannot send the message again. */
export function BulkSmsScreen() {
  const [batchId, setBatchId] = useState<string | null>(null);
  return batchId ? <SmsBatchProgress batchId={batchId} /> : <BulkSmsForm onQueued={setBatchId} />;
}

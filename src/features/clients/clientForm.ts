import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { attachmentSchema } from '@/features/files/attachment';
import { formatPhone } from '@/lib/phone';
import {
  allowEmpty,
  allowText,
  nationalIdSchema,
  phoneSchema,
  requireText,
  selectionSchema,
} from '@/lib/validation';

export const clientFormSchema = z.object({
  photoPath: attachmentSchema,
  fullName: requireText(),
  nationalId: nationalIdSchema,
  phone: phoneSchema,
  branchId: selectionSchema,
  dob: allowEmpty(z.string()),
  address: allowText(),
  occupation: allowText(),
  nextOfKin: allowText(),
});

export type ClientFormInput = z.input<typeof clientFormSchema>;
export type ClientFormOutput = z.output<typeof clientFormSchema>;

export function toClientFormInput(client: Partial<Schemas['ClientInput']>): ClientFormInput {
  return {
    photoPath: client.photoPath ?? null,
    fullName: client.fullName ?? '',
    nationalId: client.nationalId ?? '',
    phone: formatPhone(client.phone ?? ''),
    branchId: client.branchId ?? '',
    dob: client.dob ?? '',
    address: client.address ?? '',
    occupation: client.occupation ?? '',
    nextOfKin: client.nextOfKin ?? '',
  };
}

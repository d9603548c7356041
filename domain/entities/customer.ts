import { z } from 'zod';
import { addressSchema, idSchema, nameSchema, shortTextSchema, timestampSchema } from './fields';

/** The fields that documents print. An unknown phone, email or address is an empty string. */
export interface CustomerContact {
  name: string;
  phone: string;
  email: string;
  address: string;
}

export interface Customer extends CustomerContact {
  id: string;
  isMember: boolean;
  createdAt: string;
  /** Set when the customer was given a name already in use. See accounting/customerNames.ts. */
  hasDuplicateName?: boolean;
}

export const customerContactSchema = z.looseObject({
  name: nameSchema,
  phone: shortTextSchema,
  email: shortTextSchema,
  address: addressSchema,
});

export const customerSchema: z.ZodType<Customer> = z.looseObject({
  id: idSchema,
  ...customerContactSchema.shape,
  isMember: z.boolean(),
  createdAt: timestampSchema,
  hasDuplicateName: z.boolean().optional(),
});

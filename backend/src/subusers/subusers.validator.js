import { z } from 'zod';

export const activation = z.strictObject({ active: z.boolean() });

import { z } from 'zod';

export const requiredNameSchema = z.string().trim().min(1);

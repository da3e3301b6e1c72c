import { z } from 'zod';

// Phones send null where browsers leave a field out, so only the fields that are checked are kept.

const encoded = z.string().regex(/^[\w=-]+$/);

const answerOf = <Response extends z.ZodRawShape>(response: Response) =>
  z
    .object({ id: encoded.max(1400), rawId: encoded, response: z.object({ clientDataJSON: encoded, ...response }) })
    .transform((answer) => ({ ...answer, type: 'public-key' as const, clientExtensionResults: {} }));

export const registrationAnswer = answerOf({
  attestationObject: encoded,
  transports: z
    .array(z.string().regex(/^[a-z-]{1,20}$/))
    .max(10)
    .catch([]),
});

export const signInAnswer = answerOf({ authenticatorData: encoded, signature: encoded });

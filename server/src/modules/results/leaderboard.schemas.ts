import { z } from 'zod';
import { createListSchema, pageQuerySchema } from '../../http/pagination.ts';
import { examShape } from './results.schemas.ts';

const leaderboardEntrySchema = z
  .object({
    position: z.int().describe('Unique within the leaderboard.'),
    rank: z.int(),
    name: z
      .string()
      .nullable()
      .describe(
        'First name and last initial. Null unless the guardian opted in.',
      ),
    state: z.string(),
    score: z.number(),
    isOwn: z.boolean(),
  })
  .meta({ id: 'LeaderboardEntry' });

export const leaderboardSchema = z
  .object({
    sessionId: z.uuid(),
    ...examShape,
    classLevel: z.int(),
    state: z
      .string()
      .describe('The state that the scope `state` selects for this student.'),
    maxScore: z.number(),
    cohortSize: z.int(),
    firstRankCount: z.int().describe('The listed students who share rank 1.'),
    ownEntry: z.union([leaderboardEntrySchema, z.null()]),
    ...createListSchema(leaderboardEntrySchema).shape,
  })
  .meta({ id: 'Leaderboard' });

export const leaderboardQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['national', 'state']).default('national'),
});

export const toppersSchema = z.object({
  leaderboard: z.union([leaderboardSchema, z.null()]),
});

export type LeaderboardEntry = z.infer<typeof leaderboardEntrySchema>;
export type Leaderboard = z.infer<typeof leaderboardSchema>;
export type LeaderboardQuery = z.infer<typeof leaderboardQuerySchema>;

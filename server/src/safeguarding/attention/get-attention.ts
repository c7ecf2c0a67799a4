import {
  ATTENTION_KINDS,
  SETUP_STEPS,
  type AttentionKind,
  type SetupStep,
} from '@volunteer/core/safeguarding/attention';
import type { Attention, AttentionRow } from '@volunteer/core/schemas/safeguarding';
import { sql } from 'kysely';
import type { ViewerContext } from '../../context';
import { selectRow, toJsonArray } from '../../db/json';
import { getSweepStatus } from '../../health/sweep-status';
import { instantAndIdKey, PAGE_SIZE, parseCursor, toPage } from '../../http/pagination';
import { createAttentionQueries } from './attention-queries';

const PREVIEW_ROW_COUNT = 4;

/** Maps each `SetupStep` to whether it is complete. */
const setupProgress = sql`json_build_object(
  'community', exists (select from community),
  'contacts', exists (select from safeguarding_contacts),
  'people', exists (select from users offset 1),
  'task', exists (select from tasks)
)`;

/** No-shows are history, so the latest leads. In every other section the earliest is the most urgent. */
function getOrdering(kind: AttentionKind) {
  return kind === 'no_shows'
    ? { columns: sql`section.at desc, section.id desc`, afterOperator: sql`<` }
    : { columns: sql`section.at, section.id`, afterOperator: sql`>` };
}

export async function getAttention(context: ViewerContext): Promise<Attention> {
  const queries = createAttentionQueries(context);
  const sectionObjects = ATTENTION_KINDS.map(
    (kind) => sql`(
      with section (id, title, at) as (${queries[kind]})
      select json_build_object(
        'kind', ${sql.lit(kind)},
        'total', (select count(*) from section),
        'items', ${toJsonArray(sql`
          select id, title, to_instant(at) as at from section
          order by ${getOrdering(kind).columns} limit ${sql.lit(PREVIEW_ROW_COUNT)}
        `)}
      )
    )`,
  );
  const { sections, progress } = await selectRow(
    context.db,
    sql<{ sections: Attention['sections']; progress: Record<SetupStep, boolean> }>`
      select json_build_array(${sql.join(sectionObjects)}) as sections, ${setupProgress} as progress`,
  );
  const { isStalled } = await getSweepStatus(context);
  return {
    sections: sections.filter((section) => section.total > 0),
    pendingSetupSteps: SETUP_STEPS.filter((step) => !progress[step]),
    isSweepStalled: isStalled,
  };
}

export async function listAttentionRows(context: ViewerContext, kind: AttentionKind, cursor?: string) {
  const after = parseCursor(cursor, instantAndIdKey);
  const { columns, afterOperator } = getOrdering(kind);
  const { rows } = await sql<AttentionRow>`
    select * from (${createAttentionQueries(context)[kind]}) as section (id, title, at)
    where ${after ? sql`(at, id) ${afterOperator} (${after[0]}, ${after[1]})` : sql`true`}
    order by ${columns} limit ${sql.lit(PAGE_SIZE + 1)}
  `.execute(context.db);
  return toPage(rows, (row) => [row.at, row.id]);
}

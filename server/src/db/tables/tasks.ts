import type { Category } from '@volunteer/core/categories';
import type { Language } from '@volunteer/core/locales';
import type { JoinableTask } from '@volunteer/core/signups/decide-join';
import type { SafetyFlags } from '@volunteer/core/tasks/flags';
import type { TaskStatus } from '@volunteer/core/tasks/status';
import type { Translations } from '@volunteer/core/tasks/task-fields';
import type { Instant } from '@volunteer/core/time/instant';
import type { ColumnType, Generated, GeneratedAlways, Selectable } from 'kysely';

interface TasksTable extends SafetyFlags {
  id: Generated<string>;
  organiserId: string | null;
  leadId: string | null;
  /** Set only while a children's task has no lead. */
  leadVacatedAt: Instant | null;
  seriesId: string | null;
  version: Generated<number>;
  /** A trigger switches between `open` and `full`. */
  status: TaskStatus;
  title: string;
  titleTranslations: Generated<Translations>;
  description: string;
  descriptionTranslations: Generated<Translations>;
  category: Category;
  languages: Language[];
  startsAt: Instant;
  endsAt: Instant;
  joinDeadlineAt: Instant;
  flexible: boolean;
  minMinutes: number | null;
  windowMask: number;
  slotMasks: number[] | null;
  capacity: number;
  areaPostcode: string;
  areaName: string;
  areaLat: number;
  areaLng: number;
  dropOff: string | null;
  dropOffTranslations: Translations;
  pairWarnedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
  occupiedCount: GeneratedAlways<number>;
  itemsRemaining: GeneratedAlways<number>;
  /** When the widened list stops showing the task. Null if it is not active or asks for nothing. */
  listedUntil: GeneratedAlways<Instant | null>;
  placesLeft: GeneratedAlways<number>;
  needsLead: GeneratedAlways<boolean>;
  goingAhead: GeneratedAlways<boolean>;
}
export type TaskRow = Selectable<TasksTable>;

/** The columns that joining needs. Parsing the whole row would take a tenth of a join's time. */
export type TaskFacts = Pick<TaskRow, keyof JoinableTask | 'id' | 'organiserId' | 'pairWarnedAt'>;

/** Selecting it yields `never`: the only reader is the SQL function `read_task_private`. */
type WriteOnlyText = ColumnType<never, string | null, string | null>;

interface TaskPrivateTable {
  taskId: string;
  taskEndsAt: Instant;
  postcode: WriteOnlyText;
  address: WriteOnlyText;
  recipientName: WriteOnlyText;
  recipientPhone: WriteOnlyText;
  visitNotes: WriteOnlyText;
  organiserContact: WriteOnlyText;
}

interface ItemNeedsTable {
  id: Generated<string>;
  taskId: string;
  position: number;
  name: string;
  nameTranslations: Generated<Translations>;
  quantityNeeded: number;
  quantityPledged: GeneratedAlways<number>;
}

export interface TasksTables {
  tasks: TasksTable;
  taskPrivate: TaskPrivateTable;
  itemNeeds: ItemNeedsTable;
}

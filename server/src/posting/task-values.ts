import type { TaskFields } from '@volunteer/core/schemas/posting';
import { getJoinDeadline } from '@volunteer/core/signups/decide-join';
import { getTaskMasks } from '@volunteer/core/tasks/availability';
import { applyForcedFlags } from '@volunteer/core/tasks/flags';

/** The columns of `tasks` that derive from `fields`. The area columns come from `locateTask` instead. */
export function toTaskValues(fields: TaskFields) {
  return {
    title: fields.title,
    titleTranslations: fields.titleTranslations,
    description: fields.description,
    descriptionTranslations: fields.descriptionTranslations,
    category: fields.category,
    languages: fields.languages,
    startsAt: fields.startsAt,
    endsAt: fields.endsAt,
    flexible: fields.flexible,
    minMinutes: fields.minMinutes,
    capacity: fields.capacity,
    dropOff: fields.dropOff,
    dropOffTranslations: fields.dropOffTranslations,
    joinDeadlineAt: getJoinDeadline(fields),
    ...applyForcedFlags(fields),
    ...getTaskMasks(fields),
  };
}

export function toPrivateValues(fields: TaskFields) {
  return {
    postcode: fields.areaPostcode,
    address: fields.addressPrivate,
    recipientName: fields.recipientNamePrivate,
    recipientPhone: fields.recipientPhonePrivate,
    visitNotes: fields.visitNotesPrivate,
    organiserContact: fields.organiserContactPrivate,
  };
}

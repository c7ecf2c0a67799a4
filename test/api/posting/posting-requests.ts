import { renderNotice } from '@volunteer/core/notices';
import { stripDirectionMarks } from '@volunteer/core/text/bidi';

export function previewEdit(person, task, changes) {
  return person.post(`/api/tasks/${task.id}/edit-preview`, { version: task.version, ...changes });
}

/** Resolves to the copies, earliest first. */
export async function copyTask(person, task, days) {
  return (await person.post(`/api/tasks/${task.id}/copies`, { days })).items;
}

export async function listOwnTasks(person, view = 'upcoming') {
  return (await person.get(`/api/organise/tasks?view=${view}`)).items;
}

/** The English bodies of the notices that `person` has received, oldest first. */
export async function listNoticeBodies(app, person) {
  const notices = await app.db
    .selectFrom('notices')
    .selectAll()
    .where('userId', '=', person.id)
    .orderBy('id')
    .execute();
  return notices.map((notice) => stripDirectionMarks(renderNotice(notice, 'en').body));
}

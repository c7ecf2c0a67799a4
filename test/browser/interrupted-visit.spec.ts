import { expect, test } from '../support/browser';
import { createVisit, listAttentionIds } from '../support/safeguarding-fixtures';
import { atTime } from '../support/task-fixtures';

const INTERRUPTIONS = {
  removed: (coordinator, volunteer) => coordinator.post(`${volunteer.signupUrl}/remove`),
  suspended: (coordinator, volunteer) =>
    coordinator.patch(`/api/people/${volunteer.id}`, { suspended: true, suspensionReason: 'A report.' }),
};

for (const [name, interruptVisit] of Object.entries(INTERRUPTIONS)) {
  test(`a volunteer ${name} during a home visit reports leaving, so no alert is raised`, async ({
    app,
    page,
    openAs,
  }) => {
    const coordinator = await app.createPerson({ role: 'coordinator' });
    const { first, second } = await createVisit(app, coordinator);
    await app.advanceTo(atTime('10:00'));
    await first.post(`${first.signupUrl}/start`);
    await second.post(`${second.signupUrl}/start`);
    await interruptVisit(coordinator, first);
    await second.post(`${second.signupUrl}/finish`);
    await openAs(first);

    await page.getByRole('button', { name: 'I’ve left' }).click();

    await expect(page.getByText('We know that you have left')).toBeVisible();
    await app.advanceTo(atTime('14:00'));
    expect(await listAttentionIds(coordinator, 'visit_alerts')).toEqual([]);
  });
}

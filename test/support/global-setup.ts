import { createMigratedDatabase } from './test-database';

/** Migrates one template database per run, for Vitest and Playwright. Returns the teardown. */
export default async function setUpTemplateDatabase() {
  const template = await createMigratedDatabase();
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}

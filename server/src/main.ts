#!/usr/bin/env node
import { program } from 'commander';
import { seedSampleWedding } from './demo/sampleWedding';
import { openDatabase } from './platform/openDatabase';
import { OperatorError } from './platform/operatorError';
import { readSettings } from './platform/settings';
import { serve } from './serve';

program.name('wedding-event-guide');

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app')
  .action(async () => {
    const settings = readSettings(process.env);
    await serve(await openDatabase(settings), settings);
  });

program
  .command('demo')
  .description('serve a sample wedding from memory; nothing is saved')
  .action(async () => {
    // Whatever the environment says, sample accounts must never reach a real database.
    const settings = readSettings({ ...process.env, DATABASE_URL: ':memory:' });
    const database = await openDatabase(settings);
    const { manager, guest, password, joinCode } = await seedSampleWedding(database);
    console.log(`Manager: ${manager}  password: ${password}`);
    console.log(`Guest:   ${guest}  password: ${password}`);
    console.log(`Join code: ${joinCode}`);
    await serve(database, settings);
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}

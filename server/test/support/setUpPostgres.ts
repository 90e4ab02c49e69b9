import type { TestProject } from 'vitest/node';
import { startCluster } from './cluster';

export default async function setUpPostgres(project: TestProject) {
  const cluster = await startCluster();
  project.provide('clusterUrl', cluster.url);
  return cluster.remove;
}

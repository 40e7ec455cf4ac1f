import { startCluster } from '../../../testing/postgres-cluster';

export default async function setup(project) {
  const cluster = await startCluster(['fsync=off']);
  project.provide('postgres', cluster.adminUrl);
  return cluster.remove;
}

import { isVisible } from '@family-chores/core';
import { historyPage, historyQuery, id, taskStory } from '@family-chores/core/schemas';
import { z } from 'zod';
import { requireHousehold } from '../auth/caller';
import { Refused } from '../http/refused';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { loadRows } from '../sync/load-rows';
import { searchTasks } from './search';

const PAGE_SIZE = 50;

export function historyRoutes(app: Router, services: Services): void {
  app.get(
    '/history',
    {
      schema: {
        summary: 'All tasks, a page at a time',
        querystring: historyQuery,
        response: { 200: historyPage },
      },
    },
    async (request) => {
      const { household } = await requireHousehold(request, services);
      const found = await searchTasks(services.db, household.id, request.query, PAGE_SIZE + 1);
      const page = found.slice(0, PAGE_SIZE);
      return {
        tasks: page.filter((task) => isVisible('tasks', task, household.viewer)),
        next: found.length > PAGE_SIZE ? (page.at(-1)?.id ?? null) : null,
      };
    },
  );

  app.get(
    '/history/:taskId',
    {
      schema: {
        summary: 'One task and its timeline',
        params: z.object({ taskId: id }),
        response: { 200: taskStory },
      },
    },
    async (request) => {
      const { taskId } = request.params;
      const { household } = await requireHousehold(request, services);
      const rows = await loadRows(services.db, household.id, [
        { table: 'tasks', ids: [taskId] },
        { table: 'taskEvents', where: { taskId } },
      ]);
      const task = rows.tasks[taskId];
      if (!task || !isVisible('tasks', task, household.viewer)) throw new Refused('forbidden');
      const events = Object.values(rows.taskEvents)
        .filter((event) => isVisible('taskEvents', event, household.viewer))
        .sort((one, other) => one.step - other.step);
      return { task, events };
    },
  );
}

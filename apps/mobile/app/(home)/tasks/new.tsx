export { TaskEditor as default } from '@/features/tasks/editor/task-editor';

export { NotesScreen as default } from '@/components/notes/NotesScreen';

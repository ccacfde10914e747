import { useLocalSearchParams } from 'expo-router';

import { NoteScreen } from '@/components/notes/NoteScreen';

export default function NoteRoute() {
  return <NoteScreen id={useLocalSearchParams<{ id: string }>().id} />;
}

import { router, useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { FolderRow } from '@/components/organise/FolderRow';
import { EmptyState } from '@/components/ui/content/EmptyState';
import { Chips } from '@/components/ui/controls/Chips';
import { TextField } from '@/components/ui/controls/TextField';
import { ItemList } from '@/components/ui/frames/ItemList';
import { TabFrame } from '@/components/ui/frames/TabFrame';
import { useLibraryQuery } from '@/hooks/useLibraryQuery';
import { usePagedList } from '@/hooks/usePagedList';
import { useSystemBack } from '@/hooks/useSystemBack';
import { browseDocuments, browseFolder, isFiltering, useBrowsing } from '@/lib/features/documents/browsing';
import { listCategories } from '@/lib/features/organise/categories';
import { listFolders } from '@/lib/features/organise/folders';
import { folderPath } from '@/lib/features/organise/folderTree';
import { say } from '@/lib/i18n';
import { SPACE } from '@/lib/theme/metrics';

import { showDocumentMenu } from './documentActions';
import { DocumentRow } from './DocumentRow';
import { FolderPath } from './FolderPath';
import { NoDocuments } from './NoDocuments';
import { ScanButton } from './ScanButton';
import { UnsavedScans } from './UnsavedScans';
import { UnsavedTexts } from './UnsavedTexts';

export function DocumentsScreen() {
  const browsing = useBrowsing();
  const folders = useLibraryQuery(['folders'], listFolders) ?? [];
  const categories = useLibraryQuery(['categories'], listCategories) ?? [];
  const list = usePagedList(['documents', browsing], (limit) => browseDocuments(browsing, limit));

  const filtering = isFiltering(browsing);
  const path = filtering ? [] : folderPath(folders, browsing.folderId);
  const subfolders = filtering ? [] : folders.filter(({ parentId }) => parentId === browsing.folderId);
  const isEmpty = list.data?.length === 0 && subfolders.length === 0;
  useSystemBack(() => browseFolder(path[path.length - 1].parentId), useIsFocused() && path.length > 0);

  const categoryChoices = [
    { value: null, label: say('category.any') },
    ...categories.map(({ id, name, color }) => ({
      value: id,
      label: name,
      icon: 'tag' as const,
      accent: color,
    })),
  ];
  const header = (
    <View style={styles.header}>
      <TextField
        hideLabel
        label={say('documents.search')}
        placeholder={say('documents.search')}
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        value={browsing.search}
        onChangeText={(search) => useBrowsing.setState({ search })}
      />
      {categories.length > 0 && (
        <Chips
          label={say('category.label')}
          choices={categoryChoices}
          value={browsing.categoryId}
          onChange={(categoryId) => useBrowsing.setState({ categoryId })}
        />
      )}
      <FolderPath path={path} />
      <UnsavedScans />
      <UnsavedTexts />
      {subfolders.map((folder) => (
        <FolderRow key={folder.id} folder={folder} onPress={() => browseFolder(folder.id)} />
      ))}
    </View>
  );
  const emptyState = filtering ? (
    <EmptyState icon="magnify" title={say('documents.noMatch')} line={say('documents.noMatchLine')} />
  ) : (
    <NoDocuments />
  );

  return (
    <TabFrame title={say('tab.documents')} footer={list.data && (filtering || !isEmpty) && <ScanButton />}>
      <ItemList
        {...list}
        ListHeaderComponent={header}
        ListEmptyComponent={isEmpty ? emptyState : null}
        renderItem={({ item }) => (
          <DocumentRow
            document={item}
            category={categories.find(({ id }) => id === item.categoryId)}
            onPress={() => router.navigate(`/document/${item.id}`)}
            onMenu={() => showDocumentMenu(item)}
          />
        )}
      />
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.m },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useReaderState } from '../readerContext';
import { usePageFrame } from '../usePageFrame';
import { PageContent } from './PageContent';

/** The current page at its position on the screen, without the pager. */
export function StaticPage(): ReactNode {
  const page = useReaderState((state) => state.page);
  const { headerHeight, textArea } = usePageFrame();
  return (
    <View testID="reader-static-page" style={[textArea, { marginTop: headerHeight }]}>
      <PageContent page={page} />
    </View>
  );
}

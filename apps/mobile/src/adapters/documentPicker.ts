import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentPicker, PickedFile } from '../services/dependencies';

/** iOS always hands over a copy. Android hands over the user's own document, which must never be deleted. */
const IS_PICKED_FILE_A_COPY = Platform.OS === 'ios';

function createPickedFile(asset: DocumentPickerAsset): PickedFile {
  const file = new File(asset.uri);
  return {
    fileName: asset.name,
    byteCount: asset.size ?? file.size,
    readBytes: () => file.bytes(),
    deleteCopy() {
      if (IS_PICKED_FILE_A_COPY && file.exists) file.delete();
    },
  };
}

export const documentPicker: DocumentPicker = {
  async pickFiles() {
    // Android has no reliable MIME type for FB2 or MOBI, so every type is accepted and the extension decides.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: IS_PICKED_FILE_A_COPY,
    });
    return assets?.map(createPickedFile) ?? [];
  },
};

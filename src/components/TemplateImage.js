import { Image } from 'expo-image';

import { useServices } from '../hooks/useServices';

/** A template's half-colored preview, from the app's bundle or the server. */
export function TemplateImage({ template, ...imageProps }) {
  const { apiUrl } = useServices();
  const source = template.imageSource ?? { uri: `${apiUrl}${template.imageUrl}` };
  return <Image source={source} recyclingKey={template.id} alt="" {...imageProps} />;
}

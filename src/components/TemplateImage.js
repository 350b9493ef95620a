import { Image } from 'expo-image';

import { useServices } from '../hooks/useServices';

// A portrait page is cropped mostly at the bottom, away from its subject's face.
const CONTENT_POSITION = { top: '25%', left: '50%' };

/** A template's half-colored preview, from the app's bundle or the server. */
export function TemplateImage({ template, ...imageProps }) {
  const { apiUrl } = useServices();
  const source = template.imageSource ?? { uri: `${apiUrl}${template.imageUrl}` };
  return <Image source={source} recyclingKey={template.id} contentPosition={CONTENT_POSITION} alt="" {...imageProps} />;
}

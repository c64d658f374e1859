import { useEffect, useState } from 'react';
import useAccount from './useAccount';

/** Where an Image finds the kept photo of this name; null until that is known, or if the file is gone. */
export default function usePhotoUri(name) {
  const { photos } = useAccount();
  const [found, setFound] = useState(null);

  useEffect(() => {
    let wanted = Boolean(name);
    if (wanted)
      photos.uriOf(name).then(
        (uri) => wanted && setFound({ name, uri }),
        () => {},
      );
    return () => {
      wanted = false;
    };
  }, [photos, name]);

  return found && found.name === name ? found.uri : null;
}

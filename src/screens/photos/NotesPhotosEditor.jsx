import { NotesField } from "./NotesField.jsx";
import { PhotosField } from "./PhotosField.jsx";

/** The notes and photos of a `useDraftForm` form, for every asset type and event kind. */
export function NotesPhotosEditor({ form, placeholder, savedPhotos = [], maxPhotoCount }) {
  return (
    <>
      <NotesField form={form} placeholder={placeholder} />
      <PhotosField form={form} savedPhotos={savedPhotos} maxCount={maxPhotoCount} />
    </>
  );
}

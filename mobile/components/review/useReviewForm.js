import { reviewFormSchema } from '@hanip/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectDraftPhotos } from '../../redux/slices/drafts.slice';
import useDrafts from '../../hooks/useDrafts';

const BLANK = { stars: null, text: '', photos: [] };

function draftOf(review) {
  if (!review) return BLANK;
  const photos = review.photoKeys.map((key, index) => ({ key, thumbUrl: review.thumbUrls[index] }));
  return { stars: review.stars, text: review.text, photos };
}

// The form starts from the saved draft. While there is none, it follows the visit's review.
export default function useReviewForm(visit) {
  const drafts = useDrafts();
  const draftPhotos = useSelector((state) => selectDraftPhotos(state, visit.id));
  const hasDraft = draftPhotos !== undefined;

  const form = useForm({
    // Loose, so that the photos pass through.
    resolver: zodResolver(reviewFormSchema.loose()),
    defaultValues: drafts.read(visit.id),
    values: hasDraft ? undefined : draftOf(visit.review),
  });

  // Adding a photo takes a moment, in which the form may be closed and opened again.
  useEffect(() => {
    if (draftPhotos) form.setValue('photos', draftPhotos);
  }, [form, draftPhotos]);

  function saveDraft({ target: field }) {
    const draft = drafts.read(visit.id) ?? form.getValues();
    drafts.save(visit.id, { ...draft, [field.name]: field.value });
  }

  return { form, hasDraft, saveDraft };
}

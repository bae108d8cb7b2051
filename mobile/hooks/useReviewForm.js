import { reviewFormSchema } from '@hanip/rules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import useDrafts from './useDrafts';

const BLANK = { stars: null, text: '', photos: [] };

function draftOf(review) {
  if (!review) return BLANK;
  const photos = review.photoKeys.map((key, index) => ({ key, thumbUrl: review.thumbUrls[index] }));
  return { stars: review.stars, text: review.text, photos };
}

// The form starts from the saved draft. Until there is one, it follows the visit's review.
export default function useReviewForm(visit) {
  const drafts = useDrafts();
  const [draftAtOpening] = useState(() => drafts.read(visit.id));
  const [hasDraft, setHasDraft] = useState(draftAtOpening !== undefined);

  const form = useForm({
    // Loose, so that the photos pass through.
    resolver: zodResolver(reviewFormSchema.loose()),
    defaultValues: draftAtOpening,
    values: hasDraft ? undefined : draftOf(visit.review),
  });

  function saveDraft() {
    drafts.save(visit.id, form.getValues());
    setHasDraft(true);
  }

  return { form, hasDraft, saveDraft };
}

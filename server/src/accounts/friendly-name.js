import { randomItem } from '../common/random.js';

const WORDS = {
  en: {
    moods: ['Sunny', 'Cosy', 'Cheerful', 'Curious', 'Gentle', 'Lucky', 'Breezy', 'Merry'],
    treats: ['Mandu', 'Latte', 'Hotteok', 'Bagel', 'Bingsu', 'Waffle', 'Peach', 'Noodle'],
  },
  ko: {
    moods: ['포근한', '명랑한', '느긋한', '다정한', '달콤한', '씩씩한', '상큼한', '든든한'],
    treats: ['만두', '라떼', '호떡', '베이글', '빙수', '와플', '복숭아', '국수'],
  },
};

export function friendlyName(language) {
  const { moods, treats } = WORDS[language];
  return `${randomItem(moods)} ${randomItem(treats)}`;
}

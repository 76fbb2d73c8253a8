// The wineries that someone has saved. They stay on the device, so guests can save too.
import { personalStore } from './device';

const useSaved = personalStore('shortlist', { ids: [] });

const toggle = (id) =>
  useSaved.setState(({ ids }) => ({
    ids: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
  }));

export const useShortlist = () => ({ ids: useSaved((saved) => saved.ids), toggle });

// Personal plans, and the notes on a booking's item.
import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';
import { changedFields } from '#core/collections.js';
import { create, remove } from './edits';
import { api, path } from './http';
import { refreshTrip } from './trip';

/** Takes a form's fields. `opened` is the item as the form first showed it, or null for a new plan. */
export function useSavePlan(opened, { onSuccess }) {
  const form = useId();
  async function save(fields) {
    if (!opened) return create('/itinerary', fields, form);
    const changes = changedFields(opened, fields);
    return Object.keys(changes).length && api.patch(path`/itinerary/${opened.id}`, changes);
  }
  return useMutation({ mutationFn: (fields) => save(fields).then(refreshTrip), onSuccess });
}

export const useRemovePlan = ({ onSuccess }) =>
  useMutation({ mutationFn: (id) => remove(path`/itinerary/${id}`).then(refreshTrip), onSuccess });

import { z } from 'zod';
import { dismissal, tasteProfile, tasteProfileEdit } from '#core/schemas/taste.js';
import { profile, suggestion } from '../answers/taste.js';
import { readProfile, saveProfile } from '../lib/taste/profiles.js';
import { dismissSuggestions, readSuggestions } from '../lib/taste/suggestions.js';

const save = async (context, { user, body }) => ({ profile: await saveProfile(context, user.id, body) });

export default [
  {
    method: 'get',
    path: '/taste-profile',
    summary: 'My taste profile, or null',
    access: 'user',
    answer: { profile: profile.or(z.null()) },
    handle: async ({ db }, { user }) => ({ profile: await readProfile(db, user.id) }),
  },
  {
    method: 'put',
    path: '/taste-profile',
    summary: 'Replace my taste profile; without byStyle, no style keeps sliders of its own',
    access: 'user',
    body: tasteProfile,
    answer: { profile },
    handle: save,
  },
  {
    method: 'patch',
    path: '/taste-profile',
    summary: 'Change some fields of my taste profile',
    access: 'user',
    body: tasteProfileEdit,
    answer: { profile },
    handle: save,
  },
  {
    method: 'get',
    path: '/taste-profile/suggestions',
    summary:
      'Changes that my ratings suggest, surest first; with styles, a whole profile for one that is empty',
    access: 'user',
    answer: { suggestions: suggestion.array(), styles: profile.shape.styles.optional() },
    handle: (context, { user }) => readSuggestions(context, user.id),
  },
  {
    method: 'post',
    path: '/taste-profile/dismissals',
    summary: 'Stop suggestions about these attributes until there is new evidence',
    access: 'user',
    body: dismissal,
    handle: (context, { user, body }) => dismissSuggestions(context, user.id, body.attributes),
  },
];

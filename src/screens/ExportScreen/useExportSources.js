import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { loadTemplatePage } from '../../api/templatesApi';
import { useApiClient } from '../../api/useApiClient';
import { useTemplates } from '../../api/useTemplates';
import { readPage } from '../../engine/storage/artworkFiles';
import { useServices } from '../../hooks/useServices';
import { selectArtwork } from '../../store/artworksSlice';
import { selectStory } from '../../store/storiesSlice';

function listArtworkSources(state, services, pages) {
  return pages.flatMap(({ artworkId, caption }) => {
    const artwork = selectArtwork(state, artworkId);
    if (!artwork) return [];
    const { title, thumbnailUri, operationCount } = artwork;
    const loadPage = () => readPage(services, artworkId);
    // The record of the artwork that is open in the Studio can lag behind its operation log.
    const hasColors = operationCount > 0 || artworkId === state.artworks.openArtworkId;
    return { artworkId, title, caption, thumbnailUri, hasColors, loadPage };
  });
}

function createTemplateSource(queryClient, apiClient, template) {
  const loadPage = () =>
    queryClient.ensureQueryData({
      queryKey: ['templatePage', template.id],
      queryFn: () => loadTemplatePage(apiClient, template),
      networkMode: 'always',
      retry: false,
    });
  return { title: template.title, template, hasColors: true, loadPage };
}

function createVariantSource({ files }, { title, pagePath, isColored = false }) {
  return { title, hasColors: isColored, loadPage: async () => JSON.parse(await files.readText(pagePath)) };
}

/**
 * Resolves the route's parameters once, when the screen opens, to `{sources, story}`. Each source is an `ExportSource`
 * with `hasColors` and, for a book, a `thumbnailUri` or `template`. Deleted artworks and templates are skipped.
 */
export function useExportSources({ artworkIds = [], storyId, templateIds, variant }) {
  const store = useStore();
  const services = useServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { templates } = useTemplates();

  function listSources(story) {
    if (variant) return [createVariantSource(services, variant)];
    if (templateIds) {
      const chosenTemplates = templateIds.flatMap((id) => templates.find((template) => template.id === id) ?? []);
      return chosenTemplates.map((template) => createTemplateSource(queryClient, apiClient, template));
    }
    const pages = story?.pages ?? artworkIds.map((artworkId) => ({ artworkId }));
    return listArtworkSources(store.getState(), services, pages);
  }

  const [resolvedParams] = useState(() => {
    const story = selectStory(store.getState(), storyId);
    return { story, sources: listSources(story).map((source, index) => ({ ...source, key: String(index) })) };
  });
  return resolvedParams;
}

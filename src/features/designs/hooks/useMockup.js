import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { renderApi } from '../renderApi';

const QUERY_OPTIONS = {
  refetchOnFocus: false,
  refetchOnReconnect: false,
  refetchOnMountOrArgChange: false,
};

function getDesignRender({ renderId, mockup, frames, timing, scene }) {
  return { id: renderId, mockup, frames, timing, scene };
}

/**
 * Renders `scene` whenever it changes, while `isEnabled`. `render` is the latest finished one, and
 * `previousRender` the one before it. A `design` that was opened supplies the first render.
 */
export function useMockup({ photoKey, scene, design, isEnabled }) {
  const dispatch = useDispatch();
  const sceneJson = JSON.stringify(scene);
  const [opened] = useState(() => design && { sceneJson, render: getDesignRender(design) });
  const openedRender = opened?.sceneJson === sceneJson ? opened.render : undefined;

  const body = { ...scene, photoKey };
  const shouldRender = isEnabled && !openedRender;
  const query = renderApi.useRenderSceneQuery(shouldRender ? body : skipToken, QUERY_OPTIONS);

  const currentRender = openedRender ?? query.currentData;
  const [shown, setShown] = useState({ render: currentRender, previousRender: undefined });
  if (currentRender && currentRender.id !== shown.render?.id) {
    setShown({ render: currentRender, previousRender: shown.render });
  }

  /** Resolves to the render of the current scene, and starts it if need be. */
  async function waitForRender() {
    if (currentRender) return currentRender;
    return dispatch(renderApi.endpoints.renderScene.initiate(body, { subscribe: false })).unwrap();
  }

  return {
    ...shown,
    isRendering: shouldRender && query.isFetching,
    error: shouldRender && !query.isFetching ? query.error : undefined,
    retry: query.refetch,
    waitForRender,
  };
}

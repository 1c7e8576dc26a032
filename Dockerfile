# One image runs the API, the workers, the scheduler and the operator commands.

FROM node:22-bookworm-slim AS portal
WORKDIR /source
COPY package.json package-lock.json ./
RUN npm ci --ignore-scripts --no-audit --no-fund
COPY assets assets
COPY src src
COPY web web
RUN npm run build:portal

FROM python:3.11-slim-bookworm AS server
RUN pip install --no-cache-dir 'poetry>=2.2,<3' && python -m venv /opt/eavelight
ENV VIRTUAL_ENV=/opt/eavelight
WORKDIR /source
COPY server/pyproject.toml server/poetry.lock ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY server/migrations migrations
COPY server/src src
RUN poetry build --format wheel && /opt/eavelight/bin/pip install --no-cache-dir --no-deps dist/*.whl

FROM python:3.11-slim-bookworm
RUN useradd --uid 10001 --user-group --create-home eavelight \
    && install -d -o eavelight -g eavelight /var/lib/eavelight/media
COPY --from=server /opt/eavelight /opt/eavelight
COPY --from=portal /source/build/portal /opt/portal
ENV PATH=/opt/eavelight/bin:$PATH \
    MEDIA_DIRECTORY=/var/lib/eavelight/media \
    PORTAL_DIRECTORY=/opt/portal
USER 10001:10001
WORKDIR /home/eavelight
EXPOSE 8000
# Idle connections outlast the proxy's 60 seconds, so it never reuses one that is being closed.
# A socket's only incoming message is its token. Events are too short to repay a compressor's memory.
CMD ["uvicorn", "eavelight.main:app", "--host", "0.0.0.0", "--no-server-header", \
     "--timeout-keep-alive", "75", "--timeout-graceful-shutdown", "20", "--ws-max-size", "4096", \
     "--ws-per-message-deflate", "false"]

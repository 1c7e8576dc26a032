# A single-host deployment. Copy .env.example to .env, then follow docs/deployment.md.
name: eavelight

x-service: &service
  restart: unless-stopped
  security_opt: [no-new-privileges:true]
  networks: [backend]
  logging:
    driver: local

x-database-environment: &database-environment
  DATABASE_URL: postgresql://eavelight@postgres/eavelight
  PGPASSWORD: ${DATABASE_PASSWORD:?Set it in deploy/.env}

x-application: &application
  <<: *service
  image: eavelight
  pull_policy: never
  init: true
  cap_drop: [ALL]
  stop_grace_period: 30s
  env_file: .env
  environment: &application-environment
    <<: *database-environment
    REDIS_URL: redis://redis:6379/0
    FORWARDED_ALLOW_IPS: &proxy-subnet 172.30.0.0/24
    # Withholds the superuser's password, which env_file would pass on.
    POSTGRES_PASSWORD: ''
  volumes:
    - media:/var/lib/eavelight/media
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_healthy }

services:
  proxy:
    <<: *service
    image: caddy:2
    cap_drop: [ALL]
    cap_add: [NET_BIND_SERVICE]
    networks: [proxy]
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set it in deploy/.env}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  api:
    <<: *application
    networks: [proxy, backend]
    environment:
      <<: *application-environment
      # With these, glibc returns a decoded photo's memory instead of keeping it for its thread.
      MALLOC_ARENA_MAX: 2
      MALLOC_MMAP_THRESHOLD_: 131072
    deploy:
      replicas: 2
    healthcheck:
      test:
        - CMD
        - python
        - -c
        - import urllib.request; urllib.request.urlopen("http://127.0.0.1:8000/ready")
      interval: 30s
      timeout: 10s
      start_period: 30s

  mail-worker:
    <<: *application
    command: celery --quiet -A eavelight.worker worker --queues mail --concurrency 2

  default-worker:
    <<: *application
    command: celery --quiet -A eavelight.worker worker --queues default --concurrency 2

  imaging-worker:
    <<: *application
    command: celery --quiet -A eavelight.worker worker --queues imaging --concurrency 1
    # A quarter of the default weight: on a busy host, the API and mail get the CPU first.
    cpu_shares: 256

  routing-worker:
    <<: *application
    command: celery --quiet -A eavelight.worker worker --queues routing --concurrency 2
    cpu_shares: 256

  scheduler:
    <<: *application
    command: celery --quiet -A eavelight.worker beat

  migrate:
    <<: *application
    build: ..
    command: eavelight migrate
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    <<: *service
    image: &postgres-image postgres:15-bookworm
    command: postgres -c max_connections=200
    shm_size: 256mb
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in deploy/.env}
      DATABASE_PASSWORD: ${DATABASE_PASSWORD:?Set it in deploy/.env}
    volumes:
      - ./create-database.sql:/docker-entrypoint-initdb.d/create-database.sql:ro
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the server that runs create-database.sql listens only on a Unix socket.
      test: pg_isready --host 127.0.0.1 --username postgres
      interval: 5s
      start_period: 60s

  redis:
    <<: *service
    image: redis:7
    # Nothing is persisted: the outbox sweep publishes lost tasks again.
    command: [redis-server, --save, '']
    healthcheck:
      test: redis-cli ping
      interval: 5s

  # Runs backup.sh and restore.sh with the server's own version of pg_dump.
  backup:
    <<: *service
    image: *postgres-image
    profiles: [tools]
    restart: 'no'
    user: 10001:10001
    cap_drop: [ALL]
    working_dir: /deploy
    environment:
      <<: *database-environment
      MEDIA_DIRECTORY: /var/lib/eavelight/media
    volumes:
      - ./backup.sh:/deploy/backup.sh:ro
      - ./restore.sh:/deploy/restore.sh:ro
      - ${BACKUP_DIRECTORY:-/var/backups/eavelight}:/backups
      - media:/var/lib/eavelight/media
    depends_on:
      postgres: { condition: service_healthy }

networks:
  backend:
  proxy:
    ipam:
      config:
        - subnet: *proxy-subnet

volumes:
  certificates:
  database:
  media:

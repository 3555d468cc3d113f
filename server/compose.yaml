name: ledger

services:
  api:
    build:
      context: ..
      dockerfile: server/Dockerfile
    restart: unless-stopped
    # Time for the requests under way to finish. Compose's own 10 seconds would cut most uploads off.
    stop_grace_period: 5m
    environment:
      DATABASE_URL: postgres://ledger@db/ledger
      PGPASSWORD: ${POSTGRES_PASSWORD:?set it in server/.env}
      BACKUP_KEYS: ${BACKUP_KEYS:?set it in server/.env}
      GOOGLE_ANDROID_CLIENT_ID: ${GOOGLE_ANDROID_CLIENT_ID:-}
      GOOGLE_IOS_CLIENT_ID: ${GOOGLE_IOS_CLIENT_ID:-}
      GOOGLE_WEB_CLIENT_ID: ${GOOGLE_WEB_CLIENT_ID:-}
    # Plain HTTP, so only for a TLS proxy on the same host.
    ports: ['127.0.0.1:8080:8080']
    depends_on:
      db: { condition: service_healthy }

  db:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: ledger
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in server/.env}
    volumes: ['data:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '--host=127.0.0.1', '--username=ledger']
      interval: 5s
      retries: 12

volumes:
  data:

services:
  forecourt:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    depends_on:
      database:
        condition: service_healthy
    environment:
      MONGODB_URI: mongodb://database:27017/forecourt?replicaSet=forecourt
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL to the address that customers will open}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      PRIVACY_URL: ${PRIVACY_URL:-}
      BACKUP_DIR: /backups
      TRUST_PROXY: ${TRUST_PROXY:-1}
    # For a reverse proxy on this machine; see deploy/nginx.conf.
    ports:
      - 127.0.0.1:4000:4000
    networks: [default, storage]
    volumes:
      - data:/data
      - backups:/backups

  database:
    image: mongo:8.0
    restart: unless-stopped
    environment:
      # The image turns on a memory cache with which MongoDB refuses to start on Linux 6.19 to 7.0.13. This turns it off.
      # https://github.com/docker-library/mongo/issues/765
      GLIBC_TUNABLES: glibc.pthread.rseq=1
    command: [--replSet, forecourt, --bind_ip_all]
    healthcheck:
      test:
        - CMD
        - mongosh
        - --quiet
        - --eval
        - "try { rs.status() } catch { rs.initiate({ _id: 'forecourt', members: [{ _id: 0, host: 'database:27017' }] }) }; quit(db.hello().isWritablePrimary ? 0 : 1)"
      interval: 5s
      retries: 20
    # It has no password, so it is on a network that no other container joins, and publishes no port.
    networks: [storage]
    volumes:
      - database:/data/db

networks:
  storage:
    internal: true

volumes:
  data:
  backups:
  database:

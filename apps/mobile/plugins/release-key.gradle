// Signs a release with the builder's own key. The password is read here, so no file holds it.
def keystorePath = System.getenv('ANDROID_KEYSTORE_FILE')
def password = System.getenv('ANDROID_KEYSTORE_PASSWORD')

android {
    signingConfigs {
        release {
            storeFile = keystorePath ? file(keystorePath) : null
            storePassword = password
            keyAlias = System.getenv('ANDROID_KEY_ALIAS') ?: 'journal'
            keyPassword = password
        }
    }
    buildTypes {
        release {
            signingConfig = signingConfigs.release
        }
    }
}

tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        if (!keystorePath || !password) {
            throw new GradleException('A release needs your own key. Set ANDROID_KEYSTORE_FILE and ANDROID_KEYSTORE_PASSWORD, as docs/hosting/phone.md says.')
        }
    }
}
